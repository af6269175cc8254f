-- The cost keeps the planner from working it out row by row instead of reading an index.
CREATE FUNCTION trigrams_of(words text) RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 10000
RETURN array_to_tsvector(ARRAY(
  SELECT substr(word, place, 3) FROM string_to_table(lower(words COLLATE "C"), ' ') word,
    generate_series(1, length(word)) place
));--> statement-breakpoint
CREATE INDEX "events_text_index" ON "events" USING gin (trigrams_of(title || ' ' || coalesce(location, '') || ' ' || coalesce(notes, ''))) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "attachments_of_events_name_index" ON "attachments" USING gin (trigrams_of(name)) WITH (gin_pending_list_limit=64) WHERE use = 'event';--> statement-breakpoint
-- The index of messages is built anew, with file names apart.
TRUNCATE search_progress, search_segments, search_shards;
