-- For searching names. It ships with PostgreSQL, and a database's owner may install it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
