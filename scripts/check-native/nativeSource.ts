import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

export type NativeLanguage = 'swift' | 'kotlin';

/** The names that cross the bridge between TypeScript and one native module. */
interface ModuleMembers {
  Functions: string[];
  Events: string[];
  ViewProps: string[];
  ViewMethods: string[];
}

export interface ModuleDefinition {
  name: string;
  members: ModuleMembers;
  viewEvents: string[];
}

const CONDITIONAL_DIRECTIVE = /^[ \t]*#(if|elseif|else|endif)\b.*$/gm;

registerDynamicLanguage({ swift, kotlin });

export function parseNativeSource(language: NativeLanguage, source: string): SgNode {
  // The Swift grammar misreads some #if blocks. Without the directives, all branches are parsed.
  const text = language === 'swift' ? source.replace(CONDITIONAL_DIRECTIVE, '') : source;
  return parse(language, text).root();
}

/** Returns the 1-based line of each token that the parser skipped or had to insert. */
export function findSyntaxErrorLines(node: SgNode): number[] {
  const { start, end } = node.range();
  const isMissingToken = node.isLeaf() && node.parent() !== null && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissingToken) return [start.line + 1];
  return node.children().flatMap(findSyntaxErrorLines);
}

/** Reads the Expo Modules API components of a file. Returns null when it declares no `Name`. */
export function readModuleDefinition(root: SgNode): ModuleDefinition | null {
  const calls = root.findAll({ rule: { kind: 'call_expression' } });

  function readNames(scope: 'module' | 'view', components: string[]): string[] {
    return calls
      .filter((call) => components.includes(call.child(0)?.text() ?? ''))
      .filter((call) => isInsideView(call) === (scope === 'view'))
      .flatMap(readStringArguments);
  }

  const [name] = readNames('module', ['Name']);
  if (name === undefined) return null;

  const viewEvents = readNames('view', ['Events']);
  return {
    name,
    viewEvents,
    members: {
      Functions: readNames('module', ['Function', 'AsyncFunction', 'Constant', 'Property']),
      Events: readNames('module', ['Events']),
      ViewProps: [...readNames('view', ['Prop']), ...viewEvents],
      ViewMethods: readNames('view', ['AsyncFunction']),
    },
  };
}

function isInsideView(call: SgNode): boolean {
  return call
    .ancestors()
    .some((node) => node.is('call_expression') && node.text().startsWith('View('));
}

function readStringArguments(call: SgNode): string[] {
  const argumentList = call.child(1)?.child(0);
  if (!argumentList?.is('value_arguments')) return [];
  return argumentList
    .children()
    .flatMap((argument) => /^"(\w+)"$/.exec(argument.text())?.[1] ?? []);
}
