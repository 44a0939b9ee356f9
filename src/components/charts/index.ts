export * from './BarChart';
export * from './ChartFrame';
export * from './Legend';
export * from './LineChart';
export type {Series} from './series';
export * from './Sparkline';
