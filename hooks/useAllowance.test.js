import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../context/ServicesContext';
import { createStore } from '../services/storage/store';
import { createDisk } from '../test/device';
import { useAllowance } from './useAllowance';

function renderAllowance(feature) {
  const services = { store: createStore(createDisk()) };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(() => useAllowance(feature), { wrapper }).result;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) }));

test('an action that fails spends nothing', () => {
  const allowance = renderAllowance('impulse');
  const fail = () => {
    throw new Error('No luck');
  };
  act(() => expect(() => allowance.current.spend(fail)).toThrow('No luck'));
  expect(allowance.current.left).toBe(3);
});

test('calls within one render cannot overspend', () => {
  const allowance = renderAllowance('hobby');
  const { spend } = allowance.current;
  const action = jest.fn();
  act(() => expect([spend(action), spend(action), spend(action)]).toEqual([true, true, false]));
  expect(action).toHaveBeenCalledTimes(2);
  expect(allowance.current).toMatchObject({ used: 2, left: 0 });
});

test('a use goes on the day of the tap, even before the screen has noticed midnight', () => {
  const allowance = renderAllowance('hobby');
  const { spend } = allowance.current;
  act(() => expect([spend(() => {}), spend(() => {})]).toEqual([true, true]));
  jest.setSystemTime(new Date(2027, 0, 7));
  act(() => expect(spend(() => {})).toBe(true));
  expect(allowance.current).toMatchObject({ used: 1, left: 1 });
});
