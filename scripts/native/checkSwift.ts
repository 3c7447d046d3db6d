import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { IOS_DIRECTORIES, listFiles, readText } from './files';

export function checkSwift(): string[] {
  registerDynamicLanguage({ swift });
  return listFiles(IOS_DIRECTORIES, /\.swift$/).flatMap(path =>
    listInvalidNodes(parse('swift', readText(path)).root()).map(
      node => `${path}:${node.range().start.line + 1} has a syntax error`,
    ),
  );
}

/** The parser represents a missing token as a node without text. */
function listInvalidNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(listInvalidNodes);
}
