import ts from 'typescript';

import type { ModuleDefinition } from './nativeSource';

const MEMBER_KINDS = ['Functions', 'Events', 'ViewProps', 'ViewMethods'] as const;
const REACT_PROPS = ['ref', 'style', 'children'];

/**
 * Compares a native module named X with the types `XFunctions`, `XEvents`, `XViewProps` and
 * `XViewMethods` in `contractSource`. Returns one message for each name that only one side has.
 */
export function compareWithContract(
  definition: ModuleDefinition,
  contractSource: string,
): string[] {
  const sourceFile = ts.createSourceFile(
    'contract.ts',
    contractSource,
    ts.ScriptTarget.Latest,
    true,
  );

  return MEMBER_KINDS.flatMap((kind) => {
    const typeName = `${definition.name}${kind}`;
    const nativeNames = definition.members[kind];
    const contractNames = readMemberNames(sourceFile, typeName).filter(
      (name) => kind !== 'ViewProps' || !REACT_PROPS.includes(name),
    );
    return [
      ...contractNames
        .filter((name) => !nativeNames.includes(name))
        .map((name) => `${typeName}.${name} has no native definition`),
      ...nativeNames
        .filter((name) => !contractNames.includes(name))
        .map((name) => `"${name}" is not a member of ${typeName}`),
    ];
  });
}

function readMemberNames(sourceFile: ts.SourceFile, typeName: string): string[] {
  return sourceFile.statements
    .flatMap((statement) => {
      if (ts.isInterfaceDeclaration(statement) && statement.name.text === typeName) {
        return [...statement.members];
      }
      const isMatchingAlias =
        ts.isTypeAliasDeclaration(statement) && statement.name.text === typeName;
      return isMatchingAlias && ts.isTypeLiteralNode(statement.type)
        ? [...statement.type.members]
        : [];
    })
    .flatMap((member) => member.name?.getText() ?? []);
}
