import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import packageJson from '../../package.json';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORIES,
  listCaptures,
  listFiles,
  readText,
} from './files';

const OUTPUT_DIRECTORY = 'out/codegen';
const { codegenConfig } = packageJson;

/** Runs React Native codegen and compares its output with each implementation. */
export function checkModules(): string[] {
  runCodegen();
  return listFiles([codegenConfig.jsSrcsDir], /\.ts$/).flatMap(path => {
    const specName = `${basename(path, '.ts')}Spec`;
    const [, lookupMethod, moduleName = ''] =
      /\.(get|getEnforcing)<Spec>\('(\w+)'\)/.exec(readText(path)) ?? [];
    // An iOS-only spec uses TurboModuleRegistry.get.
    const isOnAndroid = lookupMethod === 'getEnforcing';
    return [
      ...checkIosModule(specName, moduleName),
      ...(isOnAndroid ? checkAndroidModule(specName) : []),
    ];
  });
}

function runCodegen(): void {
  rmSync(OUTPUT_DIRECTORY, { force: true, recursive: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const schemaPath = `${OUTPUT_DIRECTORY}/schema.json`;
  execFileSync(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  for (const platform of ['ios', 'android']) {
    execFileSync(process.execPath, [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${OUTPUT_DIRECTORY}/${platform}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
  }
}

function checkIosModule(specName: string, moduleName: string): string[] {
  const classNames: Record<string, string> = codegenConfig.ios.modulesProvider;
  const declaration = new RegExp(
    `@interface ${classNames[moduleName]} : \\w+ <${specName}\\b`,
  );
  const path = listFiles(IOS_DIRECTORIES, /\.mm$/).find(candidate =>
    declaration.test(readText(candidate)),
  );
  if (!path) {
    return [`modulesProvider.${moduleName} names no class with ${specName}`];
  }
  const header = readText(`${OUTPUT_DIRECTORY}/ios/SunupSpecs/SunupSpecs.h`);
  const source = removeWhitespace(readText(path));
  return listCaptures(header, new RegExp(`@protocol ${specName} ([^@]+)`, 'g'))
    .flatMap(protocol => listCaptures(protocol, /^(- [^;]+);/gm))
    .map(removeWhitespace)
    .filter(signature => !source.includes(`${signature}{`))
    .map(signature => `${path} does not implement ${signature}`);
}

function checkAndroidModule(specName: string): string[] {
  const path = listFiles([ANDROID_DIRECTORY], /\.kt$/).find(candidate =>
    readText(candidate).includes(`${specName}(`),
  );
  const packagePath = `${ANDROID_DIRECTORY}/java/app/sunup/SunupPackage.kt`;
  if (!path || !readText(packagePath).includes(`${specName}.NAME`)) {
    return [`${packagePath} registers no subclass of ${specName}`];
  }
  const specClass = readText(
    `${OUTPUT_DIRECTORY}/android/java/app/sunup/specs/${specName}.java`,
  );
  const overrides = listCaptures(readText(path), /override fun (\w+)/g);
  return listCaptures(specClass, /public abstract \w+ (\w+)\(/g)
    .filter(methodName => !overrides.includes(methodName))
    .map(methodName => `${path} does not override ${methodName}`);
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}
