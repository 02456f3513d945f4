export interface DateFieldProps {
	label: string;
	/** A calendar date such as 2027-01-31, in no time zone. */
	value: string;
	onChange: (date: string) => void;
}
