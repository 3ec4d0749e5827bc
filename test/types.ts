import {resolve} from 'node:path';
import ts from 'typescript';

// Each comes after those that it imports.
const PROJECTS = ['contract', 'server', 'src', 'dev/phone', 'dev', 'bench'];

const checked = new Set<string>();

/** What `tsc -p` would say, without checking again what the project imports from an earlier one. */
function check(project: string) {
    const configFile = ts.readJsonConfigFile(resolve(project, 'tsconfig.json'), ts.sys.readFile);
    const config = ts.parseJsonSourceFileConfigFileContent(configFile, ts.sys, resolve(project));
    const host = ts.createCompilerHost(config.options);
    host.jsDocParsingMode = ts.JSDocParsingMode.ParseForTypeErrors;
    const program = ts.createProgram(config.fileNames, config.options, host);
    const files = program
        .getSourceFiles()
        .filter(({fileName}) => !checked.has(fileName) || config.fileNames.includes(fileName));
    files.forEach(({fileName}) => checked.add(fileName));

    const errors = [
        ...ts.getConfigFileParsingDiagnostics(config),
        ...files.flatMap(file => ts.getPreEmitDiagnostics(program, file)),
    ];
    return ts.formatDiagnostics(ts.sortAndDeduplicateDiagnostics(errors), host);
}

const report = PROJECTS.map(check).join('');
process.stdout.write(report);
process.exitCode = report ? 1 : 0;
