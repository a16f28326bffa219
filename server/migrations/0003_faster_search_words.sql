-- The same words as before, so `contacts_by_word` stays valid. translate() was half of their cost.
CREATE OR REPLACE FUNCTION search_words(words text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(string_to_array(regexp_replace(folded(words), '[-.,_+@()/\\&"]', ' ', 'g'), ' '), '');
