// The browser accepts Tailwind classes that NativeWind drops on a phone without an error.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const babel = require('@babel/core');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const { compileStylesheet } = require('../compileStylesheet');
const { ROOT_DIRECTORY } = require('../engines/bundleModule');
const { listModulePaths } = require('../engines/loadModules');

const CLASS_IDENTIFIER_PATTERN = /class(es|name)$/i;

// A string inside these nodes becomes part of their value.
const VALUE_NODE_TYPES = [
  'ConditionalExpression',
  'JSXExpressionContainer',
  'LogicalExpression',
  'ObjectExpression',
  'ObjectProperty',
  'TemplateLiteral',
];

function listBrowserClasses() {
  const selectors = compileStylesheet('web').matchAll(/^\s*\.((?:\\.|[\w-])+)/gm);
  return new Set([...selectors].map(([, escapedName]) => escapedName.replaceAll('\\', '')));
}

function isAssignedToClassIdentifier(stringPath) {
  const { node } = stringPath.findParent(({ type }) => !VALUE_NODE_TYPES.includes(type));
  const identifier = node.type === 'JSXAttribute' ? node.name : node.id;
  return CLASS_IDENTIFIER_PATTERN.test(identifier?.name ?? '');
}

/** A string is a class list if its attribute or variable says so, or if it has a class like `p-4`. */
function findClasses(modulePath, browserClasses) {
  const classNames = new Set();
  const syntaxTree = babel.parseSync(fs.readFileSync(modulePath, 'utf8'), {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  babel.traverse(syntaxTree, {
    ObjectProperty(propertyPath) {
      // The values of this style property are spelled like classes.
      if (propertyPath.node.key.name === 'fontVariant') {
        propertyPath.skip();
      }
    },
    'StringLiteral|TemplateElement'(stringPath) {
      const { value } = stringPath.node;
      const words = (value.cooked ?? value).split(/\s+/).filter(Boolean);
      const hasUtilityClass = words.some((word) => word.includes('-') && browserClasses.has(word));
      if (hasUtilityClass || isAssignedToClassIdentifier(stringPath)) {
        words.forEach((word) => classNames.add(word));
      }
    },
  });
  return [...classNames];
}

/** In a compiled rule set, `n` holds the rules and a rule's `d` its style declarations. */
function hasNativeStyle(ruleSet) {
  return Boolean(ruleSet?.n?.some((rule) => rule.d?.length > 0)) && !ruleSet.warnings?.length;
}

function checkStyles(platform) {
  const { rules } = cssToReactNativeRuntime(compileStylesheet(platform), {
    // Tailwind's variables and vendor-prefixed duplicates are not styles of their own.
    ignorePropertyWarningRegex: ['^-'],
  });
  const browserClasses = listBrowserClasses();
  const problems = listModulePaths(path.join(ROOT_DIRECTORY, 'src'), { recursive: true }).flatMap(
    (modulePath) =>
      findClasses(modulePath, browserClasses)
        .filter((className) => !hasNativeStyle(rules[className]))
        .map((className) => `${path.relative(ROOT_DIRECTORY, modulePath)}: ${className}`),
  );
  assert.ok(
    problems.length === 0,
    `Classes without a style on ${platform}:\n${problems.join('\n')}`,
  );
}

module.exports = ['ios', 'android'].map((platform) => ({
  name: platform,
  runCheck: () => checkStyles(platform),
}));
