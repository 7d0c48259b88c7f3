INSERT INTO "products" ("id", "mode", "kind", "price_cents")
SELECT "mode" || '-' || "kind", "mode", "kind", "price_cents"
FROM unnest(ARRAY['trucking', 'aviation', 'railroad', 'transit', 'pipeline', 'maritime']) AS "mode",
	(VALUES ('drug', 7900), ('breath_alcohol', 5900)) AS "kinds" ("kind", "price_cents");
