import './networkGate';
import '@expo/metro-runtime';
import './device.css';

import { startShell } from './shell/startShell';
import { startDevice } from './startDevice';

const MIN_SHELL_WIDTH = 760;

if (window.parent === window && window.innerWidth >= MIN_SHELL_WIDTH) startShell();
else void startDevice();
