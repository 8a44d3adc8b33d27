const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** Import rules. docs/architecture.md explains the layers. */
module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'source-imports-no-dev-or-test-code',
      { path: '^(index\\.js|App\\.tsx|src/|server/src/)' },
      { path: '^(server/)?(dev|test|e2e|bench)/' },
    ),
    forbid(
      'only-the-entry-point-imports-native-adapters',
      { pathNot: '^(index\\.js|src/adapters/native/)' },
      { path: '^src/adapters/native/' },
    ),
    forbid(
      'screen-imports-no-other-screen',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/(screens|navigation)/', pathNot: '^src/screens/$1/' },
    ),
    forbid(
      'hook-imports-no-screen',
      { path: '^src/hooks/' },
      { path: '^src/(screens|navigation)/' },
    ),
    forbid(
      'component-imports-no-service',
      { path: '^src/components/' },
      { path: '^src/(services|sync|redux|screens|navigation)/' },
    ),
    forbid(
      'data-layer-imports-no-interface-code',
      { path: '^src/(services|sync|redux|utils)/' },
      { path: '^src/(hooks|components|screens|navigation)/' },
    ),
    forbid(
      'sync-imports-no-react',
      { path: '^src/sync/' },
      { path: '^node_modules/(react|react-native)/' },
    ),
    forbid(
      'adapter-imports-no-upper-layer',
      { path: '^src/adapters/' },
      {
        path: '^src/(services|sync|redux|hooks|components|screens|navigation)/',
      },
    ),
    forbid(
      'app-imports-the-server-through-one-file',
      { path: '^(App\\.tsx|src/)', pathNot: '^src/domain\\.ts$' },
      { path: '^server/' },
    ),
    forbid(
      'app-imports-only-the-server-domain',
      { path: '^src/domain\\.ts$' },
      { path: '^server/', pathNot: '^server/src/domain/' },
    ),
    forbid(
      'server-deploys-alone',
      { path: '^server/' },
      // pdfmake/interfaces.js exists only as a declaration file, which the resolver does not find.
      {
        pathNot: ['^server/', '^pdfmake/interfaces\\.js$'],
        dependencyTypesNot: ['core'],
      },
    ),
    forbid(
      'domain-imports-only-domain',
      { path: '^server/src/domain/' },
      { pathNot: '^server/src/domain/' },
    ),
    forbid(
      'handler-imports-no-queries',
      { path: '^server/src/(portal/|features/.*([rR]outes|[jJ]obs)\\.ts$)' },
      { path: '^server/src/(features/.*[qQ]ueries\\.ts$|database/schema/)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
