export { PaywallScreen as default } from '@/components/account/paywall-screen';
