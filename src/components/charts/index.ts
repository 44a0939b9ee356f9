export * from './BarChart';
export * from './ChartFrame';
export * from './Legend';
export * from './LineChart';
export {findNearestIndex, type Series} from './series';
export * from './Sparkline';
