/** A running clock whose time can be set. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setNow(time: Date | string | number) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
