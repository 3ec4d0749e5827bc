import {extname} from 'node:path';
import {setFlagsFromString} from 'node:v8';
import {globSync} from 'glob';
import Parser from 'web-tree-sitter';
import {assertNone, PATCHES, readText} from './project';

const GRAMMARS = {'.swift': 'swift', '.kt': 'kotlin'};
const OUR_SOURCES = '{ios/Sevenish,android/app/src}/**';

function firstError(node: Parser.SyntaxNode): Parser.SyntaxNode {
    const child = node.children.find(({hasError}) => hasError);
    return child ? firstError(child) : node;
}

/** Parses our Swift and Kotlin, and the files that our patches change. Names and types need a compiler. */
export async function checkSyntax(): Promise<string[]> {
    const patched = PATCHES.flatMap(patch => readText(patch).match(/(?<=^\+\+\+ b\/).+/gm) ?? []);
    const paths = [...globSync(OUR_SOURCES), ...patched].filter(path => extname(path) in GRAMMARS);
    // Otherwise V8 spends half a minute optimising the Swift grammar, and Node waits for it before exiting.
    setFlagsFromString('--liftoff-only');
    await Parser.init();
    const parser = new Parser();
    const errors: string[] = [];
    for (const [ending, grammar] of Object.entries(GRAMMARS)) {
        parser.setLanguage(
            await Parser.Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
        );
        for (const path of paths.filter(each => each.endsWith(ending))) {
            const {rootNode} = parser.parse(readText(path));
            if (rootNode.hasError) {
                errors.push(`${path}:${firstError(rootNode).startPosition.row + 1}`);
            }
        }
    }
    assertNone(errors, 'Syntax errors');
    return [`${paths.length} files parsed`];
}
