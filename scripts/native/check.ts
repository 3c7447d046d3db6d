import { checkAndroidReferences } from './checkAndroidReferences';
import { checkGeneratedResources } from './checkGeneratedResources';
import { checkIosReferences } from './checkIosReferences';
import { checkKotlin } from './checkKotlin';
import { checkModules } from './checkModules';
import { checkSwift } from './checkSwift';
import { checkXcodeProject } from './checkXcodeProject';

/** Each check returns its error messages and needs no platform SDK. */
const CHECKS = {
  'Generated resources': checkGeneratedResources,
  'Codegen and module methods': checkModules,
  'Swift syntax': checkSwift,
  'Xcode project': checkXcodeProject,
  'iOS references': checkIosReferences,
  'Kotlin syntax and style': checkKotlin,
  'Android references': checkAndroidReferences,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck();
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}
