import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { existsSync } from 'node:fs';
import { relative, resolve } from 'node:path';
import {
  IOS_DIRECTORIES,
  listCaptures,
  listFiles,
  readText,
  readXml,
} from './files';

const BUILD_INPUT = /\.(swift|mm|xcassets|xcstrings|xcprivacy|ttf)$/;

export function checkXcodeProject(): string[] {
  listFiles(IOS_DIRECTORIES, /\.(plist|entitlements|xcprivacy)$/).forEach(
    readXml,
  );
  const project = XcodeProject.open(
    resolve('ios/Sunup.xcodeproj/project.pbxproj'),
  );
  const targets = project.rootObject.props.targets.filter(target =>
    PBXNativeTarget.is(target),
  );
  const memberPaths = targets.flatMap(listTargetFiles);
  const inputPaths = listFiles(
    [...IOS_DIRECTORIES, 'src/assets/fonts'],
    BUILD_INPUT,
  );
  return [
    ...inputPaths
      .filter(path => !memberPaths.includes(path))
      .map(path => `${path} belongs to no target`),
    ...targets.flatMap(checkTarget),
  ];
}

function listTargetFiles(target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .flatMap(phase => phase.props.files)
    .map(buildFile => buildFile.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => relative('.', reference.getRealPath()));
}

function checkTarget(target: PBXNativeTarget): string[] {
  const { name } = target.props;
  const paths = listTargetFiles(target);
  const missingPaths = paths.filter(path => !existsSync(path));
  if (missingPaths.length > 0) {
    return missingPaths.map(path => `${name} lists the missing file ${path}`);
  }
  const identifiers = new Set(
    paths
      .filter(path => path.endsWith('.swift'))
      .flatMap(path => listCaptures(readText(path), /(\w+)/g)),
  );
  return listFiles(['ios/Shared'], /\.swift$/)
    .filter(path => !paths.includes(path))
    .flatMap(path =>
      listCaptures(readText(path), /^(?:enum|func|struct) (\w+)/gm)
        .filter(declaration => identifiers.has(declaration))
        .map(declaration => `${name} uses ${declaration} but lacks ${path}`),
    );
}
