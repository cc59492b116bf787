export { OnboardingGate } from './onboarding-gate.tsx';
export { OnboardingScreen } from './onboarding-screen.tsx';
