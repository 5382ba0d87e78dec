import { columnValues, empty, raw, sql, tableOf } from '../../platform/database/sql.js';
import { STRETCH } from './documents.js';
import { PASSAGE_LENGTH } from './passages.js';

// `ts_match_vq` is @@ without the GIN index, which would be read whole to test a single row.

export const START = [1, null];
const LEADING_ROWS = raw('1000');
const MANY_ROWS = raw('500');
const FIRST_PARTS = raw('40');
const EVERY_HIT = 2 ** 30;
const BYTES_PER_CHARACTER = 2;
const bytes = (characters) => raw(String(characters * BYTES_PER_CHARACTER));
const PIECE_BYTES = bytes(3 * STRETCH + PASSAGE_LENGTH);

const isVisible = ({ visiblePart }) =>
  visiblePart ? sql`(d.part_id = 0 or ${visiblePart(raw('d.part_id'))})` : sql`d.part_id = 0`;

export const saveDocument = (db, row) =>
  db.send(sql`
    insert into search_documents as d ${columnValues(row)}
    on conflict (kind, ref_id, part_id) do update set terms = excluded.terms, body = excluded.body
    where (d.terms, d.body) is distinct from (excluded.terms, excluded.body)`);

export const replaceFacets = (db, kind, id, facetTerms) =>
  db.send(sql`
    with relabelled as materialized (
      select part_id, array_to_tsvector(${facetTerms}::text[]) || ts_delete(terms, array(
        select term from unnest(tsvector_to_array(terms)) term where term like '#%')) as terms
      from search_documents where kind = ${kind} and ref_id = ${id})
    update search_documents d set terms = r.terms from relabelled r
    where d.kind = ${kind} and d.ref_id = ${id} and d.part_id = r.part_id and d.terms <> r.terms`);

export const deleteDocuments = (db, kind, id) =>
  db.send(sql`delete from search_documents where kind = ${kind} and ref_id = ${id}`);

export const mergePendingEntries = (db) =>
  db.run(sql`
    select gin_clean_pending_list(('search_shelf_' || shelf)::regclass)
    from generate_series(0, 3) shelf`);

const hitsAfter = ({ kind }, { tiers }, [tier, beforeId], count) =>
  sql`search_hits(${kind}, ${JSON.stringify(tiers)}, ${tier}, ${beforeId}, ${count}) d`;

/** For each thing that is hit: how often, its first such part, and the `place` of a row that `counts`. */
const thingsHit = (hits, counts) => sql`
  select d.tier, d.ref_id, count(*)::integer as hits, min(d.part_id) as part_id,
    min(d.place) filter (where ${counts}) as place
  from ${hits} group by 1, 2 order by 1, 2 desc`;

export const countHits = (things) => things.reduce((sum, { hits }) => sum + hits, 0);

export const firstThingsHit = (db, source, conditions, count) =>
  db.rows(thingsHit(hitsAfter(source, conditions, START, count), isVisible(source)));

/** A thing that matches by itself came in an earlier tier than its parts. */
const countsInItsTier = (source, { inThing }) => sql`
  d.part_id = 0 or (${isVisible(source)} and not (
    select ts_match_vq(own.terms, ${inThing}::tsquery) from search_documents own
    where own.kind = ${source.kind} and own.ref_id = d.ref_id and own.part_id = 0))`;

// A row keeps its place only for as long as one statement runs.
const DOCUMENT_HIT = sql`search_documents where ctid = shown.hit_place and shown.id is not null`;

/** A row for each thing among the next hits. Where the viewer may not see it, it has no `id`. */
export const nextMatches = (db, source, conditions, position, count) =>
  db.rows(sql`
    select * from (
      select hit.tier as hit_tier, hit.ref_id as hit_id, hit.place as hit_place, hit.hits, thing.*
      from (${thingsHit(hitsAfter(source, conditions, position, count), countsInItsTier(source, conditions))}) hit
      left join lateral (
        ${source.select} and ${raw(source.idColumn)} = hit.ref_id and hit.place is not null
        offset 0) thing on true) shown
    ${source.passages ? sql`left join ${pieceOf(DOCUMENT_HIT, conditions)} on true` : empty}
    order by hit_tier, hit_id desc`);

export const selectAmong = ({ select, idColumn }, ids) =>
  sql`${select} and ${raw(idColumn)} = any(${ids}::bigint[])`;

export const selectEveryMatch = (source, conditions) => sql`
  ${source.select} and ${raw(source.idColumn)} = any(array(
    select d.ref_id from ${hitsAfter(source, conditions, START, EVERY_HIT)}
    where ${isVisible(source)}))`;

export const whichFind = (db, kind, id, searches) =>
  db.rows(sql`
    select search.text from ${tableOf('search', { text: 'text', condition: 'tsquery' }, searches)},
      search_documents d
    where d.kind = ${kind} and d.ref_id = ${id} and d.part_id = 0
      and ts_match_vq(d.terms, search.condition)`);

/** One matching document of a thing. A long thread's later replies are found through the index. */
function matchingDocument(source, { anywhere }, idColumn, firstPart = '0') {
  const ofThing = sql`d.kind = ${source.kind} and d.ref_id = ${raw(idColumn)}`;
  const inOrder = sql`
    from search_documents d where ${ofThing} and d.part_id >= ${raw(firstPart)} order by d.part_id`;
  const amongLaterParts = sql`
    union all select d.part_id, d.terms, d.body from search_documents d
    where (select true ${inOrder} offset ${FIRST_PARTS} limit 1) and d.shelf = 0
      and d.terms @@ format('@%s/8/%s', ${source.kind}::text, ${raw(idColumn)} >> 8)::tsquery
      and d.terms @@ ${anywhere}::tsquery and (${ofThing}) is true and ${isVisible(source)}`;
  return sql`(
    select d.part_id, d.terms, d.body from (select * ${inOrder} limit ${FIRST_PARTS}) d
    where ts_match_vq(d.terms, ${anywhere}::tsquery) and ${isVisible(source)}
    ${source.visiblePart ? amongLaterParts : empty} limit 1) matched`;
}

export const hasManyRows = (db, { select }) =>
  db.row(sql`select from (${select}) own offset ${MANY_ROWS} limit 1`);

export const selectTestingEach = (source, conditions) => sql`
  ${source.select} and (select true from ${matchingDocument(source, conditions, source.idColumn)})`;

/**
 * The first matches among the rows that come next in the domain's own order. `known.ids` are all the
 * matches from the id `known.from` up, so only older rows need testing.
 */
export function leadingMatches(db, source, conditions, { cursor, limit }, known) {
  const { select, order, idColumn } = source;
  const [id, table] = [raw(idColumn), raw(idColumn.split('.')[0])];
  const inOrder = (condition) => sql`(
    ${select} ${cursor ? order.after(cursor) : empty} and ${condition}
    order by ${order.clause} limit ${LEADING_ROWS})`;
  return db.rows(sql`
    select ahead.id as ref_id, matched.part_id from (
      select ${id} from (
        ${inOrder(sql`${id} = any(${known.ids}::bigint[])`)}
        union all ${inOrder(sql`${id} < ${known.from}`)}) ${table}
      order by ${order.clause} limit ${LEADING_ROWS}) ahead
    left join lateral (
      select part_id from ${matchingDocument(source, conditions, 'ahead.id')}
      where ahead.id < ${known.from} offset 0) matched on true
    where ahead.id >= ${known.from} or matched.part_id is not null
    limit ${limit + 1}`);
}

/**
 * The piece of a document's body where the last of the keywords first appears: that is
 * the rarest as a rule, and no earlier place can hold them all.
 */
const pieceOf = (document, conditions) => sql`lateral (
  select substr(body, skipped + 1, ${PIECE_BYTES}) as piece,
    skipped > 0 as cut_before, length(body) > skipped + ${PIECE_BYTES} as cut_after
  from (
    select body, (
      select max(greatest(positions[1] - 3, 0)) * ${bytes(STRETCH)}
      from unnest(ts_filter(setweight(terms, 'A', ${conditions.places}::text[]), '{a}'))) as skipped
    from ${document} offset 0) best
  where skipped is not null) passage`;

/** Each of `things` has an `id`, and the `partId` from which to look. */
export const matchingPieces = (db, source, conditions, things) =>
  db.rows(sql`
    select shown.id, passage.* from ${tableOf('shown', { id: 'bigint', partId: 'bigint' }, things)},
      ${pieceOf(matchingDocument(source, conditions, 'shown.id', 'shown.part_id'), conditions)}`);
