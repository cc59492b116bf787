export { recordEpinephrineDose } from './actions.ts';
export { CheckInRow } from './check-in-row.tsx';
export { ExposureScreen } from './exposure/exposure-screen.tsx';
export { MealScreen } from './meal/meal-screen.tsx';
export { ReactionDetailScreen } from './reaction/reaction-detail-screen.tsx';
export { ReactionFormScreen } from './reaction/reaction-form-screen.tsx';
export { checkInsEnabled, exposures, logCollections, meals, reactions } from './records.ts';
export { LogScreen } from './timeline/log-screen.tsx';
export { TodaysMeals } from './todays-meals.tsx';
