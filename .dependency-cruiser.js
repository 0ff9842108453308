const FOUNDATIONS = 'ratings|forms|vocabulary|store|domain';
const BENEATH_SHARED_UI = ['features/(vocabulary|store|domain)', 'components', 'utils'];

/** Forbids imports within src from `from` to anything but `allowed`. */
function onlyImports(name, from, allowed) {
  return {
    name,
    severity: 'error',
    from,
    to: { path: '^src/', pathNot: allowed.map((folder) => `^src/${folder}/`) },
  };
}

function layer(folder, below) {
  const name = `${folder.replace('features/', '')}-imports-downward`;
  return onlyImports(name, { path: `^src/${folder}/` }, [folder, ...below]);
}

module.exports = {
  forbidden: [
    layer('utils', []),
    layer('components', ['utils']),
    layer('features/domain', ['utils']),
    layer('features/store', ['features/domain', 'utils']),
    layer('features/vocabulary', ['features/store', 'features/domain', 'utils']),
    layer('features/forms', BENEATH_SHARED_UI),
    layer('features/ratings', ['features/forms', ...BENEATH_SHARED_UI]),
    onlyImports(
      'screen-features-stay-apart',
      { path: '^src/features/([^/]+)/', pathNot: `^src/features/(${FOUNDATIONS})/` },
      ['features/$1', `features/(${FOUNDATIONS})`, 'components', 'utils'],
    ),
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: '^src/features/domain/' },
      to: { path: '^node_modules/(react|expo|zustand|idb)', reachable: true },
    },
    {
      name: 'test-code-never-ships',
      severity: 'error',
      from: { path: '^src/' },
      to: { path: '^(test|e2e|bench|eval|scripts)/' },
    },
    {
      name: 'four-folders-in-src',
      severity: 'error',
      from: {},
      module: {
        path: '^src/',
        pathNot: '^src/(app|features|components|utils)/',
        numberOfDependentsLessThan: 100,
      },
    },
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unresolved', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
