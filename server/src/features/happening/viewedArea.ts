/** The area whose `nameKey` is `:areaKey`, with the date on its calendar at `:now`. */
export const VIEWED_AREA = `(
    select id, name, time_zone, cast(cast(:now as timestamptz) at time zone time_zone as date) as today
    from areas where folded_name = :areaKey offset 0
) as area`;
