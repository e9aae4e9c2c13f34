import * as common from './common';
import * as failures from './failures';
import * as parties from './parties';
import * as shell from './shell';

export const en = {
  ...common,
  ...failures,
  ...parties,
  ...shell,
};
