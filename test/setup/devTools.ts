// React reports each commit to this hook, if it is there when React loads. See `countRenders`.
Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => undefined,
  },
});
