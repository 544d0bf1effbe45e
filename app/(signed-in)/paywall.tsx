export { PaywallScreen as default } from '@/components/billing/paywall-screen';
