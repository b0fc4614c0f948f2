const TESTS = '\\.test\\.ts$|/test/';

function mayNotImport(from, to) {
  return {
    name: `${from}-keeps-its-place`,
    severity: 'error',
    from: { path: `^${from}/`, pathNot: TESTS },
    to: { path: `^(${to.join('|')})/|^[^/]+/test/` },
  };
}

const NEVER_SHIPPED = ['dev', 'test', 'bench'];

module.exports = {
  forbidden: [
    mayNotImport('core', ['app', 'server', 'studio', ...NEVER_SHIPPED]),
    mayNotImport('app', ['server', 'studio', ...NEVER_SHIPPED]),
    mayNotImport('server', ['app', 'studio', ...NEVER_SHIPPED]),
    mayNotImport('studio', ['app', ...NEVER_SHIPPED]),
    {
      name: 'core-does-no-input-or-output',
      severity: 'error',
      from: { path: '^core/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    exclude: 'node_modules|app/assets',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
