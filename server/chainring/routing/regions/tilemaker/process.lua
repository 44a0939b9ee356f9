-- Maps OpenStreetMap tags to the tile schema in docs/maps.md.

node_keys = { "place", "natural", "amenity", "shop", "mountain_pass" }

-- Each value is { class, minimum zoom }.
local ROADS = {
  motorway = { "motorway", 7 }, motorway_link = { "motorway", 11 },
  trunk = { "primary", 7 }, trunk_link = { "primary", 11 },
  primary = { "primary", 7 }, primary_link = { "primary", 11 },
  secondary = { "secondary", 9 }, secondary_link = { "secondary", 12 },
  tertiary = { "secondary", 10 }, tertiary_link = { "secondary", 12 },
  unclassified = { "minor", 11 }, residential = { "minor", 12 }, road = { "minor", 12 },
  living_street = { "minor", 12 }, pedestrian = { "service", 13 }, service = { "service", 13 },
  cycleway = { "cycleway", 10 }, track = { "track", 12 },
  path = { "path", 13 }, footway = { "path", 14 }, bridleway = { "path", 14 },
}
local PLACES = {
  city = { "city", 7 }, town = { "town", 8 }, village = { "village", 10 },
  suburb = { "hamlet", 12 }, hamlet = { "hamlet", 12 },
}
local WATERWAYS = {
  river = { "river", 8 }, canal = { "canal", 11 }, stream = { "stream", 13 },
}
local LANDCOVER = {
  forest = "wood", wood = "wood", scrub = "wood",
  grass = "grass", grassland = "grass", meadow = "grass", heath = "grass", wetland = "grass",
  park = "grass", pitch = "grass", golf_course = "grass", cemetery = "grass",
  vineyard = "grass", orchard = "grass",
  bare_rock = "rock", scree = "rock", glacier = "rock", beach = "rock",
  residential = "urban", commercial = "urban", industrial = "urban", retail = "urban",
}
local CYCLE_ROUTE_MIN_ZOOM = 9

-- tilemaker 2 passes each object with its methods; tilemaker 3 has global functions instead.
local CURRENT_OBJECT = setmetatable({}, {
  __index = function(_, name)
    return function(_, ...) return _G[name](...) end
  end,
})

local function set_name(object)
  if object:Holds("name") then object:Attribute("name", object:Find("name")) end
end

local function add_feature(object, layer, is_area, class, min_zoom)
  object:Layer(layer, is_area)
  object:Attribute("class", class)
  object:MinZoom(min_zoom)
end

local function add_summit(node, class)
  add_feature(node, "poi", false, class, 11)
  set_name(node)
end

function node_function(node)
  node = node or CURRENT_OBJECT
  local place = PLACES[node:Find("place")]
  if place and node:Holds("name") then
    add_feature(node, "place", false, place[1], place[2])
    set_name(node)
  elseif node:Find("natural") == "peak" and node:Holds("name") then
    add_summit(node, "peak")
  elseif node:Find("mountain_pass") == "yes" and node:Holds("name") then
    add_summit(node, "pass")
  elseif node:Find("amenity") == "drinking_water" then
    add_feature(node, "poi", false, "water", 14)
  elseif node:Find("shop") == "bicycle" then
    add_feature(node, "poi", false, "bike_shop", 14)
  end
end

function relation_scan_function(relation)
  relation = relation or CURRENT_OBJECT
  if relation:Find("type") == "route" and relation:Find("route") == "bicycle" then
    relation:Accept()
  end
end

local function add_road(way, road)
  -- relation_scan_function accepts only bicycle routes.
  local is_cycle_route = way:NextRelation() ~= nil
  local class, min_zoom = road[1], road[2]
  if (class == "path" or class == "track") and way:Find("bicycle") == "designated" then
    class, min_zoom = ROADS.cycleway[1], ROADS.cycleway[2]
  end
  if is_cycle_route then min_zoom = math.min(min_zoom, CYCLE_ROUTE_MIN_ZOOM) end
  add_feature(way, "road", false, class, min_zoom)
  set_name(way)
  if is_cycle_route then way:AttributeBoolean("is_cycle_route", true) end
  if way:Find("tunnel") == "yes" then way:AttributeBoolean("is_tunnel", true) end
end

function way_function(way)
  way = way or CURRENT_OBJECT
  local road = ROADS[way:Find("highway")]
  local waterway = WATERWAYS[way:Find("waterway")]
  local natural, landuse = way:Find("natural"), way:Find("landuse")
  local landcover = LANDCOVER[landuse] or LANDCOVER[natural] or LANDCOVER[way:Find("leisure")]
  if road and way:Find("area") ~= "yes" then
    add_road(way, road)
  elseif way:Find("railway") == "rail" and not way:Holds("service") then
    add_feature(way, "road", false, "rail", 10)
  elseif waterway and not way:Holds("tunnel") then
    add_feature(way, "waterway", false, waterway[1], waterway[2])
    set_name(way)
  elseif natural == "coastline" then
    add_feature(way, "waterway", false, "coastline", 8)
  elseif not way:IsClosed() then
    return
  elseif natural == "water" or landuse == "reservoir" or way:Find("waterway") == "riverbank" then
    way:Layer("water", true)
  elseif way:Holds("building") then
    way:Layer("building", true)
  elseif landcover then
    add_feature(way, "landcover", true, landcover, 7)
  end
end
