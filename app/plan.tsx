export { PlannerScreen as default } from '../src/components/routes/PlannerScreen';
