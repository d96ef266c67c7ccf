/** Plant parts, common names and the Latin names of plants that cosmetics use. */
export const PLANT_WORDS = `
leaf leaves seed fruit flower root bark stem peel kernel nut shell bud bulb bran germ rhizome wood
herb juice butter powder flour meal resin sap sprout callus cell culture meristem pulp twig tuber
branch needle pericarp thallus distillate vinegar lees cake bean berry tree plant algae seaweed kelp
acai almond aloe apple apricot argan avocado bamboo banana barley basil bergamot birch bitter borage
blackberry blueberry burdock cactus candelilla canola carnauba carrot castor cedar chamomile cherry
chestnut chia cinnamon clove cocoa coconut coffee corn cotton cranberry cucumber eggplant evening
fennel fig ginger ginseng grape grapefruit grapeseed hazel hazelnut hemp honeysuckle hops horse ivy
jasmine jojoba kiwi lavender lemon lemongrass lentil licorice lily lime linseed lotus lupin mallow
mandarin mango maple marigold marula meadowfoam melon mint mugwort mulberry mushroom neem nettle oak
oat oatmeal olive onion orange orchid palm papaya patchouli pea peach pear peony peppermint pine
pineapple plankton plum pomegranate potato primrose pumpkin quinoa radish rapeseed raspberry rice
rose rosehip rosemary safflower sage sandalwood sesame shea soy soybean spearmint strawberry sugar
cane sunflower sweet tangerine tapioca thyme tomato turmeric walnut watermelon wheat wild willow
cornflower cedarwood rosewood seedcake willowherb elderflower elderberry passionflower stevia cica
bakuchi cerasoides sugarcane cottonseed wheatgerm
witch buckthorn geranium konjac babchi bearberry kakadu acacia acer achillea acmella actinidia acuta
adansonia aesculus aestivum agave alba albiflora album alchemilla alpinum alternifolia althaea amara
amygdalus ananas ananassa angelica angustifolia annua annuus anthemis arabica arachis arbutus
arctium arctostaphylos argania arnica artemisia arvensis ascophyllum asiatica aspalathus astragalus
aurantifolia aurantium australis avellana avena avium azadirachta baicalensis bambusa barbadensis
barbarum basilicum bergamia betula bicolor biennis biloba birrea borago boswellia brassica buddleja
butyrospermum cacao caesalpinia calendula calophyllum camellia campestris camphora cananga canina
cannabis capillaris capsicum carica carota carthamus cassia castanea cedrus centaurea centella
centifolia cerifera chamomilla chenopodium chinensis chlorella chondrus chrysanthemum cinnamomum
citratus citrullus citrus coccinia cocos coffea commiphora communis copernicia coptis corallina
cordata coriandrum corylifolia corylus crispus crithmum cucumis cucurbita cupressus curcuma
cuspidatum cyamopsis cyanus cymbopogon damascena daucus digitata dioica dioscorea domestica dulcis
echinacea eclipta edulis elaeis emblica epilobium equisetum erinacea esculenta eucalyptus eugenia
euphorbia europaea euterpe ferdinandiana ferula ficus flexuosus florida foeniculum fragaria fucus
fuciformis ganoderma gardenia gentiana ginkgo glabra globulus glutinosa glycyrrhiza gossypium
granatum grandiflora grandiflorum grandis gratissima graveolens guineensis haematococcus hamamelis
hedera helianthus helichrysum hibiscus hippocastanum hippophae hispanica hordeum houttuynia humulus
hybrida hypericum idaeus illicium indica inflata iris japonica jasminum juniperus lactiflora
laminaria lanatus lappa laurus lavandula lens lentinus leontopodium limnanthes limon linearis linum
lonicera longa lucidum lupinus lupulus lycium lycopersicum macadamia macrocarpon macrocystis magnolia
malus malva mangifera marianum maritima maritimum matricaria mays medicago melaleuca melia melissa
melo melongena mentha millefolium mirabilis montana moringa morus moschata murumuru musa myrciaria
myrtillus myrtus nelumbo nigra nigrum nobilis nodosum nucifera nymphaea obtusa occidentalis ocimum
odorata oenothera officinale officinalis officinarum olea oleifera oleracea opuntia orbignya origanum
oryza paeonia panax paradisi parkii passiflora pelargonium pepo perforatum perilla persea persica
phaseolus phyllanthus pinus piper piperita pisum planifolia plantago platensis plukenetia pogostemon
polygonum porphyra portulaca princeps prostrata psoralea pueraria punica pyrifera pyrus quercus
radiata raphanus recutita rehmannia reticulata rhamnoides rhus ribes ricinus rosa rosea rosmarinus
rubiginosa rubus ruscus sabdariffa saccharina saccharum salicornia salix salvia sambucus sanctum
santalum sativa sativum sativus schisandra sclarea sclerocarya sclerotium scutellaria senegal serrata
sesamum silybum simmondsia sinensis soja solanum sophora spinosa spiraea spirulina suffruticosa
sylvestris symphytum tamarindus terminalia ternifolia tetragonoloba theobroma thymus tilia tinctoria
tinctorius tremella trifolium triticum tuberosum ulmaria ulmus ulva undaria unedo unshiu uralensis
urtica usitatissimum vaccinium vanilla vera vesiculosus vigna vinifera viola virginiana vitis
volubilis vulgare vulgaris yucca zea zingiber ziziphus`;
