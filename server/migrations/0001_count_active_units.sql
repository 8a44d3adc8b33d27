DROP INDEX "units_active_index";--> statement-breakpoint
ALTER TABLE "buildings" ADD COLUMN "active_unit_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE buildings SET active_unit_count = (SELECT count(*) FROM units WHERE building_id = buildings.id AND active);--> statement-breakpoint
-- Adds (argument 1) or subtracts (argument -1) the active units of a statement's transition table.
CREATE FUNCTION adjust_active_unit_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE buildings
  SET active_unit_count = active_unit_count + TG_ARGV[0]::int * changes.unit_count
  FROM (SELECT building_id, count(*) AS unit_count FROM changed_units WHERE active GROUP BY building_id) AS changes
  WHERE buildings.id = changes.building_id;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER add_inserted_units AFTER INSERT ON units REFERENCING NEW TABLE AS changed_units
  EXECUTE FUNCTION adjust_active_unit_counts('1');--> statement-breakpoint
CREATE TRIGGER add_updated_units AFTER UPDATE ON units REFERENCING NEW TABLE AS changed_units
  EXECUTE FUNCTION adjust_active_unit_counts('1');--> statement-breakpoint
CREATE TRIGGER subtract_updated_units AFTER UPDATE ON units REFERENCING OLD TABLE AS changed_units
  EXECUTE FUNCTION adjust_active_unit_counts('-1');--> statement-breakpoint
CREATE TRIGGER subtract_deleted_units AFTER DELETE ON units REFERENCING OLD TABLE AS changed_units
  EXECUTE FUNCTION adjust_active_unit_counts('-1');
