CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE contacts (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  first_name text NOT NULL,
  last_name text NOT NULL,
  company text,
  email text,
  phone text,
  address text,
  membership_status text NOT NULL DEFAULT 'none'
    CHECK (membership_status IN ('active', 'lapsed', 'prospect', 'none')),
  balance_cents bigint NOT NULL DEFAULT 0 CHECK (balance_cents >= 0),
  organization_contact_id uuid,
  -- Normalized name, company, email and phone. It starts with the name, so it is also the sort key.
  search_text text COLLATE "C" NOT NULL,
  -- The contact's id in the membership system.
  source_id text,
  -- Field values of the latest import: the common ancestor in the next import's three-way merge.
  imported_fields jsonb,
  updated_at timestamptz(3) NOT NULL,
  -- NULL when an import made the latest field change.
  updated_by uuid,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, source_id),
  FOREIGN KEY (tenant_id, organization_contact_id) REFERENCES contacts,
  FOREIGN KEY (tenant_id, updated_by) REFERENCES staff_users,
  CHECK (first_name <> '' OR last_name <> '')
);

CREATE INDEX contacts_change_feed_index ON contacts (tenant_id, updated_at, id);
CREATE INDEX contacts_search_text_index ON contacts USING gin (tenant_id, search_text gin_trgm_ops);
CREATE INDEX contacts_name_index ON contacts (tenant_id, search_text, id);

CREATE TABLE notes (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  contact_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 4000),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts,
  FOREIGN KEY (tenant_id, author_id) REFERENCES staff_users
);

CREATE INDEX notes_contact_index ON notes (tenant_id, contact_id, created_at);

CREATE TABLE tasks (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  assignee_id uuid NOT NULL,
  contact_id uuid,
  title text NOT NULL CHECK (title <> ''),
  due_date date,
  done boolean NOT NULL DEFAULT false,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, assignee_id) REFERENCES staff_users,
  FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts
);

CREATE INDEX tasks_assignee_index ON tasks (tenant_id, assignee_id);
