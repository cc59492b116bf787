export { OnboardingGate } from './onboarding-gate.tsx';
export { OnboardingHeader } from './onboarding-header.tsx';
export { OnboardingScreen } from './onboarding-screen.tsx';
