import { columnValues, empty, raw, sql } from '../../platform/database/sql.js';
import { STRETCH } from './documents.js';
import { PASSAGE_LENGTH } from './passages.js';

// `ts_match_vq` is @@ without the GIN index, which would be read whole to test a single row.

export const START = [1, null];
export const LEADING_ROWS = 1000;
const EVERY_HIT = 2 ** 30;
const BYTES_PER_CHARACTER = 2;
const bytes = (characters) => raw(String(characters * BYTES_PER_CHARACTER));
const PIECE_BYTES = bytes(3 * STRETCH + PASSAGE_LENGTH);

const isVisible = ({ visiblePart }) =>
  visiblePart ? sql`(d.part_id = 0 or ${visiblePart(raw('d.part_id'))})` : sql`d.part_id = 0`;

export const saveDocument = (db, row) =>
  db.run(sql`
    insert into search_documents as d ${columnValues(row)}
    on conflict (kind, ref_id, part_id) do update set terms = excluded.terms, body = excluded.body
    where (d.terms, d.body) is distinct from (excluded.terms, excluded.body)`);

export const replacePartFacets = (db, kind, id, facetTerms) =>
  db.run(sql`
    with relabelled as (
      select part_id, array_to_tsvector(${facetTerms}::text[]) || ts_delete(terms, array(
        select term from unnest(tsvector_to_array(terms)) term where term like '#%')) as terms
      from search_documents where kind = ${kind} and ref_id = ${id} and part_id > 0)
    update search_documents d set terms = r.terms from relabelled r
    where d.kind = ${kind} and d.ref_id = ${id} and d.part_id = r.part_id and d.terms <> r.terms`);

export const deleteDocuments = (db, kind, id) =>
  db.run(sql`delete from search_documents where kind = ${kind} and ref_id = ${id}`);

function hitsAfter({ kind }, { tiers }, [tier, beforeId], count) {
  const [wanted, untaken] = [tiers.map((each) => each.wanted), tiers.map((each) => each.untaken)];
  return sql`search_hits(${kind}, ${wanted}, ${untaken}, ${tier}, ${beforeId}, ${count}) d`;
}

/** A hit in a part `counts` if the viewer may see the part and the thing does not match by itself. */
export const nextHits = (db, source, conditions, position, count) =>
  db.rows(sql`
    select d.tier, d.ref_id as id, d.part_id = 0 or (${isVisible(source)} and not (
      select ts_match_vq(own.terms, ${conditions.inThing}::tsquery) from search_documents own
      where own.kind = ${source.kind} and own.ref_id = d.ref_id and own.part_id = 0)) as counts
    from ${hitsAfter(source, conditions, position, count)}`);

export const selectAmong = ({ select, idColumn }, ids) =>
  sql`${select} and ${raw(idColumn)} = any(${ids}::bigint[])`;

export const selectEveryMatch = (source, conditions) => sql`
  ${source.select} and ${raw(source.idColumn)} = any(array(
    select d.ref_id from ${hitsAfter(source, conditions, START, EVERY_HIT)}
    where ${isVisible(source)}))`;

const matchingDocuments = (source, { anywhere }, idColumn) => sql`
  search_documents d where d.kind = ${source.kind} and d.ref_id = ${raw(idColumn)}
    and ts_match_vq(d.terms, ${anywhere}::tsquery) and ${isVisible(source)}`;

export const selectTestingEach = (source, conditions) => sql`
  ${source.select} and (select true from ${matchingDocuments(source, conditions, source.idColumn)} limit 1)`;

/** The first matches among the rows that come next in the domain's own order. */
export const leadingMatches = (db, source, conditions, { cursor, limit }) =>
  db.rows(sql`
    select ahead.id from (
      ${source.select} ${cursor ? source.order.after(cursor) : empty}
      order by ${source.order.clause} limit ${raw(String(LEADING_ROWS))}) ahead,
      lateral (select from ${matchingDocuments(source, conditions, 'ahead.id')} limit 1) matched
    limit ${limit + 1}`);

/**
 * For each thing, the piece of its body where the last of the keywords first appears: that is the
 * rarest as a rule, and no earlier place can hold them all.
 */
export const matchingPieces = (db, source, ids, conditions, placeTerms) =>
  db.rows(sql`
    select shown.id, substr(best.body, best.skipped + 1, ${PIECE_BYTES}) as piece,
      best.skipped > 0 as cut_before, length(best.body) > best.skipped + ${PIECE_BYTES} as cut_after
    from unnest(${ids}::bigint[]) shown (id), lateral (
      select d.body, (
        select max(greatest(positions[1] - 3, 0)) * ${bytes(STRETCH)}
        from unnest(ts_filter(setweight(d.terms, 'A', ${placeTerms}::text[]), '{a}'))) as skipped
      from ${matchingDocuments(source, conditions, 'shown.id')}
      order by d.part_id limit 1) best
    where best.skipped is not null`);
