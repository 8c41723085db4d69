const TESTS = '\\.test\\.tsx?$';
const never = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: TESTS }, to });

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    never('no-stand-ins-in-production', '^(core|server|app)/', { path: '^(dev|test)/' }),
    never('core-stands-alone', '^core/', { pathNot: '^core/|node_modules/(zod|dayjs)/' }),
    never('app-never-imports-server', '^app/', { path: '^server/' }),
    never('server-never-imports-app', '^server/', { path: '^app/' }),
    never('platform-is-lowest', '^server/src/platform/', { path: '^server/src/(?!platform/)' }),
    never('rules-are-below-features', '^server/src/(access|settlement)/', { path: '^server/src/features/' }),
    never('screens-use-ports', '^app/src/', { path: '^app/adapters/' }),
    never('kit-is-below-features', '^app/src/(sync|ui|navigation)/', { path: '^app/src/(features|shell)/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
