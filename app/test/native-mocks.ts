import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 20_000 });

// Each library's own mock, where it has one.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
	jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-community/netinfo", () =>
	jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// A phone with a notch and a home bar.
jest.mock("react-native-safe-area-context", () => {
	const library = jest.requireActual("react-native-safe-area-context");
	const initialMetrics = {
		frame: { x: 0, y: 0, width: 390, height: 844 },
		insets: { top: 47, bottom: 34, left: 0, right: 0 },
	};
	const { createElement } = jest.requireActual("react");
	return {
		...library,
		SafeAreaProvider: (props) => createElement(library.SafeAreaProvider, { ...props, initialMetrics }),
	};
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: sized(800),
		measureFirstChildLayout: sized(800),
		measureItemLayout: sized(100),
	};
});

for (const picker of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
	jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({}));
}
