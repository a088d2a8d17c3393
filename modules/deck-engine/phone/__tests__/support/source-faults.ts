// Finds code that works in a browser and fails on a phone, by asking the type checker what it uses.
import { basename, relative } from 'node:path';
import ts from 'typescript';

import { projectPath } from '../../../../../scripts/lib/project';

/** Babel makes worklets of the functions that are written inside these calls. */
const MAKES_WORKLETS =
  /^(use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)|with(Timing|Spring|Decay)|(schedule|run)OnUI|on(Begin|Start|Update|Change|End|Finalize|Touches\w+))$/;
const RUNS_ON_UI =
  /node_modules\/(typescript|@types\/node|react-native-(reanimated|worklets|gesture-handler))\/|globals\.d\.ts$/;

const NOT_IN_HERMES =
  /lib\.(dom|webworker|esnext|es202[3-9]|es202\d\.intl|es2018\.intl)|@types\/node/;
/** Of those, what Hermes, React Native or Expo supplies after all. */
const SUPPLIED = new Set(
  `AbortController abort aborted signal addEventListener removeEventListener console warn error
  performance now setTimeout clearTimeout setInterval clearInterval requestAnimationFrame
  cancelAnimationFrame queueMicrotask require findLast findLastIndex toReversed toSpliced with
  btoa atob TextDecoder decode TextEncoder encode URL revokeObjectURL`.split(/\s+/),
);

const LEAVES_UNLESS_WEB = /^\{\s*if \(Platform\.OS !== 'web'( \|\|.*)?\) return/;

const isFunction = (node: ts.Node): node is ts.FunctionLikeDeclaration =>
  ts.isFunctionLike(node) && 'body' in node && node.body !== undefined;

function calledName(call: ts.CallExpression) {
  const callee = call.expression;
  return ts.isPropertyAccessExpression(callee) ? callee.name.text : callee.getText();
}

function isMarked(node: ts.Node) {
  if (!isFunction(node)) return false;
  if (/^\{\s*'worklet'/.test(node.body!.getText())) return true;
  const call = node.parent;
  if (!ts.isCallExpression(call) || !MAKES_WORKLETS.test(calledName(call))) return false;
  const statement = ts.findAncestor(call, (above) => ts.isStatement(above) || isFunction(above));
  return !statement?.getText().includes('.runOnJS(true)');
}

/** The outermost one, since that is where outside values are captured. */
const workletAround = (node: ts.Node | undefined): ts.Node | undefined =>
  node && (workletAround(node.parent) ?? (isMarked(node) ? node : undefined));

function declarationsOf(checker: ts.TypeChecker, node: ts.Node) {
  const symbol = checker.getSymbolAtLocation(node);
  const isImport = symbol && symbol.flags & ts.SymbolFlags.Alias;
  return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.declarations ?? [];
}

function callFault(checker: ts.TypeChecker, call: ts.CallExpression | ts.NewExpression) {
  const target = checker.getResolvedSignature(call)?.declaration;
  if (!target) return null;
  const { fileName } = target.getSourceFile();
  const staysOnJs = fileName.includes('node_modules')
    ? !RUNS_ON_UI.test(fileName)
    : ts.isMethodSignature(target) || (isFunction(target) && !workletAround(target));
  return staysOnJs ? `a worklet calls ${call.expression.getText()}, which is not one` : null;
}

function captureFault(checker: ts.TypeChecker, name: ts.Identifier, worklet: ts.Node) {
  const [declaration] = checker.getSymbolAtLocation(name)?.declarations ?? [];
  const isValue = declaration && (ts.isVariableDeclaration(declaration) || isMarked(declaration));
  const isOutside = declaration && !ts.findAncestor(declaration, (above) => above === worklet);
  if (!isOutside || declaration.getSourceFile() !== name.getSourceFile()) return null;
  if (!(isValue || ts.isImportSpecifier(declaration))) return null;
  if (ts.findAncestor(name, ts.isParameter)?.parent === worklet) {
    return `a worklet's default argument uses ${name.text}, which is not captured for it`;
  }
  const scopeOf = (node: ts.Node) => ts.findAncestor(node.parent, isFunction);
  const isLater = declaration.pos >= worklet.end && scopeOf(declaration) === scopeOf(worklet);
  return isLater ? `a worklet captures ${name.text} before it is defined` : null;
}

function missingFault(checker: ts.TypeChecker, name: ts.Identifier) {
  if (SUPPLIED.has(name.text)) return null;
  const files = declarationsOf(checker, name).map((node) => node.getSourceFile().fileName);
  const missing = files.length > 0 && files.every((file) => NOT_IN_HERMES.test(file));
  return missing ? `${name.text} (${basename(files[0])}) may be missing on phones` : null;
}

/** One line for each fault in these files. */
export function findSourceFaults(paths: string[]) {
  const { config } = ts.readConfigFile(projectPath('tsconfig.json'), ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, projectPath());
  const program = ts.createProgram(paths, options);
  const checker = program.getTypeChecker();
  const faults: string[] = [];

  function visit(node: ts.Node) {
    if (isFunction(node) && LEAVES_UNLESS_WEB.test(node.body!.getText())) return;
    if (ts.isTypeNode(node) || ts.isInterfaceDeclaration(node) || ts.isImportDeclaration(node))
      return;
    const isCall = ts.isCallExpression(node) || ts.isNewExpression(node);
    const worklet = (isCall || ts.isIdentifier(node)) && workletAround(node);
    const fault = ts.isIdentifier(node)
      ? (missingFault(checker, node) ?? (worklet && captureFault(checker, node, worklet)))
      : isCall && worklet && callFault(checker, node);
    if (fault) {
      const file = node.getSourceFile();
      const { line } = file.getLineAndCharacterOfPosition(node.getStart());
      faults.push(`${relative(projectPath(), file.fileName)}:${line + 1} ${fault}`);
    }
    ts.forEachChild(node, visit);
  }

  for (const path of paths) visit(program.getSourceFile(path)!);
  return faults;
}
