interface Fiber {
  tag: number;
  flags: number;
  type: { displayName?: string; name?: string; render?: Fiber['type'] };
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare const __REACT_DEVTOOLS_GLOBAL_HOOK__: {
  onCommitFiberRoot: (renderer: number, root: { current: Fiber }) => void;
};

/** React's tags for function, class, forwardRef and memo components. */
const COMPONENTS = [0, 1, 11, 15];
const PERFORMED_WORK = 1;

function nameOf({ displayName, name, render }: Fiber['type']): string {
  return displayName || name || (render ? nameOf(render) : 'Anonymous');
}

function collect(fiber: Fiber, names: string[]): void {
  if (COMPONENTS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK)
    names.push(nameOf(fiber.type));
  // React shares a subtree that it skipped, and its flags date from an earlier commit.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) collect(child, names);
}

/** The name of each component that renders during `work`, libraries' too, once for each render. */
export async function countRenders(work: () => unknown): Promise<string[]> {
  const hook = __REACT_DEVTOOLS_GLOBAL_HOOK__;
  const { onCommitFiberRoot } = hook;
  const names: string[] = [];
  hook.onCommitFiberRoot = (_, root) => collect(root.current, names);
  try {
    await work();
  } finally {
    hook.onCommitFiberRoot = onCommitFiberRoot;
  }
  return names;
}
