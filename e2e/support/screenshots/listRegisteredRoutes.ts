import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import ts from 'typescript';
import { PROJECT_DIRECTORY } from '../../../dev/testing/startTestServer';

function listDeclaredRoutes(node: ts.Node): string[] {
  if (ts.isInterfaceDeclaration(node) && node.name.text === 'RootParamList') {
    return node.members.flatMap(member => member.name?.getText() ?? []);
  }
  return node.getChildren().flatMap(listDeclaredRoutes);
}

/** Reads each feature's `routes.ts` as source, since Node cannot import React Native. */
export function listRegisteredRoutes(): string[] {
  const directory = join(PROJECT_DIRECTORY, 'src/features');
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => basename(path) === 'routes.ts')
    .map(path => readFileSync(join(directory, path), 'utf8'))
    .flatMap(source =>
      listDeclaredRoutes(ts.createSourceFile('routes.ts', source, ts.ScriptTarget.Latest, true)),
    );
}
