import "./src/app/validation-settings";

import { registerRootComponent } from "expo";

import { App } from "./src/app/app.component";
import { deviceServices } from "./src/services/device-services";

registerRootComponent(() => <App services={deviceServices} />);
