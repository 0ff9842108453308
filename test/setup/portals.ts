import { createElement } from 'react';
import { act, create, type ReactTestInstance } from 'react-test-renderer';

jest.mock('react-native-teleport', () => jest.requireActual('react-native-teleport/jest'));

// A phone moves a portal's views to the provider, out of the screen that they hide from screen
// readers. The library's mock leaves them in place, so here they only report that parent.
let sample!: ReturnType<typeof create>;
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true });
void act(() => void (sample = create(createElement('View'))));
const instances = Object.getPrototypeOf(sample.root);
const parentOf = Object.getOwnPropertyDescriptor(instances, 'parent')!.get!;

Object.defineProperty(instances, 'parent', {
  get(this: ReactTestInstance) {
    let parent = parentOf.call(this);
    if (String(this.type) !== 'Portal') return parent;
    while (parent && parent.type !== 'PortalProvider') parent = parentOf.call(parent);
    return parent;
  },
});
