export { TimerScreen as default } from '@/components/timer/timer-screen';
