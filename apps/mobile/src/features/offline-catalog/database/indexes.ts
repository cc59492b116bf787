import { getTrigramsSql } from './search-index.ts';

/** Run once on a verified download. A failed run discards the file, so it needs no journal. */
export const CREATE_INDEXES_SQL = `
  pragma journal_mode = off;
  begin;

  create unique index products_by_source_id on products (source_id);
  create index products_by_formulation on products (formulation_number);
  create index alternatives_by_substitution on products (substitution_number) where is_alternative;
  create index candidates_by_name on candidates (search_name, score desc);

  create table codes (
    code text not null,
    product_number integer not null,
    primary key (code, product_number)
  ) without rowid;
  insert into codes
  select value, number from products, json_each(barcodes)
  union
  select value, number from products, json_each(other_codes)
  order by 1, 2;

  create table postings (
    word text not null,
    score integer not null,
    candidate_number integer not null,
    primary key (word, score desc, candidate_number)
  ) without rowid;
  insert into postings
  select weight.key, score + weight.value, number from candidates, json_each(word_weights) as weight
  order by 1, 2 desc, 3;

  create table word_trigrams (
    trigram text not null,
    word text not null,
    trigram_count integer not null,
    primary key (trigram, word)
  ) without rowid;
  insert into word_trigrams
  select trigram, word, count(*) over (partition by word) from (${getTrigramsSql('select word from words')})
  order by 1, 2;

  create unique index restaurants_by_id on restaurants (id);
  create index restaurants_by_position on restaurants (lat, lng, chain_number);
  create index restaurants_by_chain on restaurants (chain_number, lat, lng);
  create index restaurants_by_rating on restaurants (rating) where rating is not null;
  create index cities_by_name on cities (search_name);

  commit;
`;
