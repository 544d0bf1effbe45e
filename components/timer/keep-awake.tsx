export { TimerWatch as KeepAwakeWhileTiming } from './timer-watch';
