import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

/** On a phone, the native navigators keep a covered scene as it was. */
export const PRESENTATION: NativeStackNavigationOptions["presentation"] = "card";

export const sceneLayout = ({ children }: { children: ReactElement }): ReactElement => children;
