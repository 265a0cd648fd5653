const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

const SOURCE = '^(apps|packages)/[^/]+/src/';
const RENDERING = 'svg|safe-area-context|pager-view|tab-view';
const DEVICE_LIBRARY = `node_modules/(react-native-(?!(${RENDERING})/)|@react-native-|@dr\\.pogodin/|@op-engineering/|@invertase/)`;

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbid(
      'source-stands-alone',
      'A release works with the stand-ins, tests and training deleted.',
      { path: [SOURCE, '^apps/mobile/index\\.js$'] },
      { path: ['^(dev|test|training|bench)/', '^(apps|packages)/[^/]+/(dev|test)/'] },
    ),
    forbid(
      'source-needs-no-dev-dependency',
      'A release installs no dev dependency.',
      { path: SOURCE },
      { dependencyTypes: ['npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only', 'npm'] },
    ),
    forbid(
      'apps-stay-apart',
      'The apps share code only through the packages.',
      { path: '^apps/([^/]+)/(src|dev)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'packages-know-no-app',
      'The arrows point from the apps to the packages.',
      { path: '^packages/' },
      { path: '^apps/' },
    ),
    forbid(
      'rules-do-no-io',
      'Phone and server run the same domain and marking code.',
      { path: '^packages/(domain|marking)/src/' },
      { pathNot: ['^packages/(domain|$1)/src/', 'node_modules/(zod|uuid|fraction\\.js)/'] },
    ),
    forbid(
      'device-libraries-in-adapters',
      'Screens reach the phone through ports.',
      { path: '^apps/mobile/src/', pathNot: '^apps/mobile/src/adapters/' },
      { path: DEVICE_LIBRARY },
    ),
    forbid(
      'entry-points-build-adapters',
      'Everything else is handed its ports.',
      { path: '^apps/[^/]+/src/[^/]+/', pathNot: '^apps/[^/]+/src/adapters/' },
      { path: '^apps/[^/]+/src/adapters/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'no-cycles',
      'A cycle makes the load order matter.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(ios|android|dist|build)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
