CREATE TABLE "search_tails" (
	"room_id" uuid PRIMARY KEY NOT NULL,
	"lines" text NOT NULL,
	"seqs" integer[] NOT NULL,
	"times" bigint[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "search_progress" ADD COLUMN "tail_size" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "search_segments" ADD COLUMN "width" integer DEFAULT 128 NOT NULL;--> statement-breakpoint
ALTER TABLE "search_tails" ADD CONSTRAINT "search_tails_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;