CREATE TABLE "list_digests" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "list_digests_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"list" text NOT NULL,
	"holder_id" uuid NOT NULL,
	"slice" smallint NOT NULL,
	"hash" bigint NOT NULL,
	"size" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "list_digests_holder_id_list_slice_index" ON "list_digests" USING btree ("holder_id","list","slice");
--> statement-breakpoint
-- Adds a statement's changes to list_digests. The trigger's argument gives a row's holder, slice and hash.
-- A slice's rows are folded into one, but for those that another transaction holds, so writers never wait for each other.
CREATE FUNCTION digest_changes() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
	facts text := concat_ws(' UNION ALL ',
		CASE WHEN TG_OP <> 'DELETE' THEN format('SELECT %s, 1 FROM added', TG_ARGV[0]) END,
		CASE WHEN TG_OP <> 'INSERT' THEN format('SELECT %s, -1 FROM removed', TG_ARGV[0]) END);
BEGIN
	EXECUTE format('
		WITH changed AS (
			SELECT holder_id, slice, bit_xor(hash) AS hash, sum(size) AS size FROM (%s) facts (holder_id, slice, hash, size)
			WHERE holder_id IS NOT NULL GROUP BY 1, 2 HAVING bit_xor(hash) <> 0
		), folded AS (
			DELETE FROM list_digests WHERE id = ANY (ARRAY (
				SELECT id FROM list_digests JOIN changed USING (holder_id, slice) WHERE list = $1
				FOR UPDATE OF list_digests SKIP LOCKED))
			RETURNING holder_id, slice, hash, size
		)
		INSERT INTO list_digests (list, holder_id, slice, hash, size)
		SELECT $1, holder_id, slice, bit_xor(hash), sum(size) FROM (TABLE changed UNION ALL TABLE folded) parts
		GROUP BY 2, 3 HAVING bit_xor(hash) <> 0', facts) USING TG_TABLE_NAME::text;
	RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
	list text;
	facts text;
BEGIN
	FOR list, facts IN VALUES
		('contacts', 'CASE WHEN deleted_at IS NULL THEN coalesce(company_id, owner_id) END,
			get_byte(uuid_send(id), 0) / 4, uuid_hash_extended(id, version)'),
		('grouped_contacts', 'group_id,
			get_byte(uuid_send(contact_id), 0) / 4, uuid_hash_extended(contact_id, uuid_hash_extended(group_id, 0))'),
		('users', 'CASE WHEN deleted_at IS NULL THEN company_id END,
			0, hashtextextended((id, email, display_name, title, photo_id, role, deactivated_at IS NULL)::text, 0)')
	LOOP
		EXECUTE format('
			CREATE TRIGGER digest_inserts AFTER INSERT ON %1$I REFERENCING NEW TABLE AS added
				EXECUTE FUNCTION digest_changes(%2$L);
			CREATE TRIGGER digest_updates AFTER UPDATE ON %1$I REFERENCING NEW TABLE AS added OLD TABLE AS removed
				EXECUTE FUNCTION digest_changes(%2$L);
			CREATE TRIGGER digest_deletes AFTER DELETE ON %1$I REFERENCING OLD TABLE AS removed
				EXECUTE FUNCTION digest_changes(%2$L);
			INSERT INTO list_digests (list, holder_id, slice, hash, size)
				SELECT %1$L, holder_id, slice, bit_xor(hash), count(*) FROM (SELECT %2$s FROM %1$I) facts (holder_id, slice, hash)
				WHERE holder_id IS NOT NULL GROUP BY 2, 3', list, facts);
	END LOOP;
END $$;
