import { exportApp } from './expo';
import { runCommand } from './runCommand';

// The cache is cleared because it would keep an earlier EXPO_PUBLIC_SERVER_URL.
runCommand(() => exportApp(['ios', 'android'], 'dist/phones', ['--no-bytecode', '--clear']));
