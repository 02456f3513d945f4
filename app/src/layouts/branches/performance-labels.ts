import { periodChoices } from "../common/filters.model";

const NO_FIGURE = "—";

export const PERFORMANCE_PERIODS = periodChoices("7d", "30d", "90d");

export const rateLabel = (rate: number | null): string =>
	rate === null ? NO_FIGURE : `${(rate * 100).toFixed(1)}%`;

export const hoursLabel = (hours: number | null): string =>
	hours === null ? NO_FIGURE : `${hours.toFixed(1)} h`;
