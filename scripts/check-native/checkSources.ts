import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { compareWithContract } from './contract';
import {
  findSyntaxErrorLines,
  parseNativeSource,
  readModuleDefinition,
  type NativeLanguage,
} from './nativeSource';

export interface NativeModuleClass {
  language: NativeLanguage;
  /** As autolinking names it: fully qualified for Kotlin. */
  className: string;
}

interface SourceReport {
  fileCount: number;
  moduleClasses: NativeModuleClass[];
  failures: string[];
}

const PLATFORMS = [
  { language: 'swift', directory: 'ios', extension: '.swift' },
  { language: 'kotlin', directory: 'android/src', extension: '.kt' },
] as const;

/** Parses the native files of every package in `modulesDirectory` and checks their contracts. */
export function checkSources(modulesDirectory: string): SourceReport {
  const reports = readdirSync(modulesDirectory).flatMap((packageName) =>
    PLATFORMS.map((platform) => checkPackage(path.join(modulesDirectory, packageName), platform)),
  );
  return {
    fileCount: reports.reduce((sum, report) => sum + report.fileCount, 0),
    moduleClasses: reports.flatMap((report) => report.moduleClasses),
    failures: reports.flatMap((report) => report.failures),
  };
}

function checkPackage(
  packageDirectory: string,
  platform: (typeof PLATFORMS)[number],
): SourceReport {
  const { language } = platform;
  const files = listFiles(path.join(packageDirectory, platform.directory), platform.extension).map(
    (filePath) => ({ filePath, source: readFileSync(filePath, 'utf8') }),
  );
  const packageSource = files.map(({ source }) => source).join('\n');
  const report: SourceReport = { fileCount: files.length, moduleClasses: [], failures: [] };

  for (const { filePath, source } of files) {
    const root = parseNativeSource(language, source);
    const messages = findSyntaxErrorLines(root).map((line) => `syntax error on line ${line}`);

    const className = readModuleClassName(source);
    if (className !== null) {
      report.moduleClasses.push({ language, className });
      const definition = readModuleDefinition(root);
      const contractPath = path.join(packageDirectory, 'src', `${definition?.name ?? ''}.ts`);
      if (!definition) {
        messages.push(`${className} declares no Name`);
      } else if (!existsSync(contractPath)) {
        messages.push(`the contract ${contractPath} does not exist`);
      } else {
        messages.push(
          ...compareWithContract(definition, readFileSync(contractPath, 'utf8')),
          ...findEventsWithoutDispatcher(definition.viewEvents, packageSource),
        );
      }
    }
    report.failures.push(...messages.map((message) => `${filePath}: ${message}`));
  }
  return report;
}

// Expo binds a view event to the property of the same name, and a mismatch compiles.
function findEventsWithoutDispatcher(viewEvents: string[], packageSource: string): string[] {
  return viewEvents
    .filter((event) => !new RegExp(`\\b${event} (=|by) EventDispatcher`).test(packageSource))
    .map((event) => `"${event}" has no EventDispatcher property`);
}

function readModuleClassName(source: string): string | null {
  const className = /\bclass (\w+)\s*:\s*Module\b/.exec(source)?.[1];
  if (className === undefined) return null;
  const kotlinPackage = /^package ([\w.]+)/m.exec(source)?.[1];
  return kotlinPackage === undefined ? className : `${kotlinPackage}.${className}`;
}

function listFiles(directory: string, extension: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}
