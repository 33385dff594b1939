import { resolve } from 'node:path';
import { expo } from './expo';

// Catches imports that only the web accepts. Hermes has no compiler for Arm Linux, so bytecode is left out.
expo(
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  resolve('.cache/phone-bundles'),
);
