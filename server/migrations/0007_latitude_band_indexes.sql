DROP INDEX "towns_position_index";--> statement-breakpoint
DROP INDEX "venues_position_index";--> statement-breakpoint
CREATE INDEX "towns_position_index" ON "towns" USING btree (floor(lat * 20),"lon");--> statement-breakpoint
CREATE INDEX "venues_position_index" ON "venues" USING btree ("category",floor(lat * 20),"lon","lat","notability","external_id");--> statement-breakpoint
ALTER TABLE "towns" DROP COLUMN "position";--> statement-breakpoint
ALTER TABLE "venues" DROP COLUMN "position";