import { buildEvent } from '../entities/event';
import { getDistanceM, isInsideGeofence } from './arrival';

const event = buildEvent({ lat: 0, lng: 0, radiusM: 150 });
const buildFix = (distanceM, accuracyM = 10) => ({ lat: distanceM / 111_195, lng: 0, accuracyM });

describe('getDistanceM', () => {
  it('gives 344 km from London to Paris', () => {
    const distanceM = getDistanceM({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });
    expect(Math.round(distanceM / 1000)).toBe(344);
  });

  it('measures across the antimeridian', () => {
    expect(Math.round(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }))).toBe(
      111,
    );
  });
});

describe('isInsideGeofence', () => {
  it.each([
    [149, true],
    [151, false],
  ])('at %i m from the centre of a 150 m radius returns %s', (distanceM, expected) => {
    expect(isInsideGeofence(event, buildFix(distanceM), !expected)).toBe(expected);
  });

  it('keeps the previous result for a fix that is coarser than the radius', () => {
    expect(isInsideGeofence(event, buildFix(0, 2000), false)).toBe(false);
    expect(isInsideGeofence(event, buildFix(900, 2000), true)).toBe(true);
  });

  it('returns false for an event without coordinates', () => {
    expect(isInsideGeofence({ ...event, lat: null, lng: null }, buildFix(0), false)).toBe(false);
  });
});
