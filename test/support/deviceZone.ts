// Jest hands tests a copy of `process`, and only the real one's TZ moves Date.
const { env } = process.getBuiltinModule('process');

const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Runs the tests once for each of three device zones. Offsets are cached, so the tests
 * must `require` what they test: each zone then gets modules that have seen no other.
 */
export const describeInEachDeviceZone = (tests) =>
  describe.each([
    ['America/New_York', 7],
    ['Europe/London', 12],
    ['Australia/Lord_Howe', 23],
  ])('on a device in %s', (zone, hourAtNoonUtc) => {
    const ownZone = deviceZone();

    beforeAll(() => {
      env.TZ = zone;
      jest.resetModules();
    });

    afterAll(() => {
      env.TZ = ownZone;
    });

    it('has that zone’s clock', () => {
      expect(deviceZone()).toBe(zone);
      expect(new Date('2027-01-15T12:00Z').getHours()).toBe(hourAtNoonUtc);
    });

    tests();
  });
