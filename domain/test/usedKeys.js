import { Linter } from 'eslint';

const REFUSALS = /^(conflict|forbidden|unauthorized|unavailable|tooLarge)$/;

// The texts that an expression can be. Of a template, only the start is known.
function spellingsOf(node) {
  if (typeof node?.value === 'string') return [{ key: node.value }];
  if (node?.type === 'TemplateLiteral') return [{ key: node.quasis[0].value.cooked, isPrefix: true }];
  if (node?.type === 'ConditionalExpression') return [node.consequent, node.alternate].flatMap(spellingsOf);
  if (node?.type === 'LogicalExpression') return spellingsOf(node.right);
  return [];
}

// The namespace that `t` was made for, or nothing when it was handed in.
function namespaceOfT(scope) {
  if (!scope) return undefined;
  if (!scope.set.has('t')) return namespaceOfT(scope.upper);
  const { init } = scope.set.get('t').defs[0].node;
  return init?.callee?.name === 'useTranslation' ? (init.arguments[0]?.value ?? 'common') : undefined;
}

// Each { key, namespace, isPrefix } that is translated or thrown, and any other text of the form "namespace:key".
export function keysUsedIn(code, namespaces) {
  const uses = [];
  const isQualified = new RegExp(`^(${namespaces.join('|')}):\\w+(\\.\\w+)*$`);
  const note = (node, namespace) => uses.push(...spellingsOf(node).map((it) => ({ ...it, namespace })));
  const create = ({ sourceCode }) => ({
    Literal: (node) => isQualified.test(node.value) && note(node),
    CallExpression(node) {
      const { callee, arguments: given } = node;
      if (callee.name === 't') note(given[0], namespaceOfT(sourceCode.getScope(node)));
      else if (callee.property?.name === 't' || REFUSALS.test(callee.name)) note(given[0]);
      else if (callee.name === 'invalid') given[0]?.properties?.forEach(({ value }) => note(value, 'validation'));
    },
  });
  const problems = new Linter().verify(code, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    linterOptions: { noInlineConfig: true },
    plugins: { strings: { rules: { collect: { create } } } },
    rules: { 'strings/collect': 'error' },
  });
  const failure = problems.find(({ fatal }) => fatal);
  if (failure) throw new Error(failure.message);
  return uses;
}
