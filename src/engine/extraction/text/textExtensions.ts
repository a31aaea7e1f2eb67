function splitExtensions(...groups: string[]): string[] {
  return groups.flatMap((group) => group.split(' '));
}

/** The empty extension covers names such as `README`, `Makefile` and `.profile`. */
export const PLAIN_TEXT_EXTENSIONS = [
  '',
  ...splitExtensions(
    'txt text log nfo me lst todo',
    'md markdown mdown mkd mdx rst adoc asciidoc org textile wiki',
    'srt vtt ass ssa lrc cue m3u m3u8 vcf ics',
  ),
];

export const SOURCE_CODE_EXTENSIONS = splitExtensions(
  'c h cc cpp cxx hh hpp hxx ino cu m mm cs fs vb vbs bas go rs zig nim d swift asm s',
  'java kt kts scala groovy gradle clj cljs dart smali aidl',
  'js mjs cjs jsx ts mts cts tsx vue svelte astro coffee css scss sass less styl',
  'py pyi pyw rb erb php pl pm lua r rmd jl tcl gd ex exs erl hs ml elm lisp el scm rkt',
  'pas f f90 for cob ada v sv vhd vhdl sol glsl hlsl jsp asp aspx cshtml ejs hbs twig',
  'sh bash zsh fish ksh awk bat cmd ps1 psm1 ahk vim mk cmake bzl nix dockerfile tf hcl',
  'json jsonc json5 jsonl ndjson geojson ipynb yaml yml toml ini cfg conf config properties env',
  'xml xsd xsl xslt dtd plist gpx kml rss atom opml xaml csproj reg',
  'sql graphql gql proto diff patch tex bib sty cls typ po pot',
);
