import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { createPhoneDevice } from './src/infrastructures/phone/createPhoneDevice';
import { createBacktime } from './src/main';

const Backtime = createBacktime(createPhoneDevice());

AppRegistry.registerComponent(name, () => Backtime);
