// React Native loads its modules on first use, so with an empty cache a test compiles them.
jest.setTimeout(180_000);
